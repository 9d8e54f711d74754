import type { ScreenProps } from "@/navigation/routes";

import { StoryLoader } from "./StoryLoader";
import { StoryPlayer } from "./StoryPlayer";

export function StoryScreen({ route }: ScreenProps<"Story">) {
  return (
    <StoryLoader storyId={route.params.storyId}>
      {(story, progress) => <StoryPlayer key={story.id} story={story} progress={progress} />}
    </StoryLoader>
  );
}
