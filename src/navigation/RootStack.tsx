import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { BookScreen } from "@/components/book/BookScreen";
import { ChapterQuizScreen } from "@/components/chapter/ChapterQuizScreen";
import { ChapterScreen } from "@/components/chapter/ChapterScreen";
import { ChapterVocabScreen } from "@/components/chapter/ChapterVocabScreen";
import { ClipPlayerScreen } from "@/components/clip-player/ClipPlayerScreen";
import { ClipQueueScreen } from "@/components/clip-queue/ClipQueueScreen";
import { CompareScreen } from "@/components/compare/CompareScreen";
import { DictionaryScreen } from "@/components/dictionary/DictionaryScreen";
import { GuideEntryScreen } from "@/components/guides/GuideEntryScreen";
import { GuideScreen } from "@/components/guides/GuideScreen";
import { LabScreen } from "@/components/lab/LabScreen";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";
import { PlaylistScreen } from "@/components/playlist/PlaylistScreen";
import { RehearseScreen } from "@/components/rehearse/RehearseScreen";
import { BookmarkReviewScreen } from "@/components/saved/BookmarkReviewScreen";
import { CreditsScreen } from "@/components/settings/CreditsScreen";
import { PrivacyScreen } from "@/components/settings/PrivacyScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { StoryQuizScreen } from "@/components/story/StoryQuizScreen";
import { StoryScreen } from "@/components/story/StoryScreen";
import { StoryVocabScreen } from "@/components/story/StoryVocabScreen";

import { HomeTabs } from "./HomeTabs";
import type { RootStackParamList } from "./routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    // iOS 26 otherwise goes back on a swipe anywhere, which takes the clip swipe and the scrubber.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="ClipPlayer" component={ClipPlayerScreen} />
      <Stack.Screen name="ClipQueue" component={ClipQueueScreen} />
      <Stack.Screen name="Lab" component={LabScreen} />
      <Stack.Screen name="Dictionary" component={DictionaryScreen} />
      <Stack.Screen name="Rehearse" component={RehearseScreen} />
      <Stack.Screen name="Story" component={StoryScreen} />
      <Stack.Screen name="StoryQuiz" component={StoryQuizScreen} />
      <Stack.Screen name="StoryVocab" component={StoryVocabScreen} />
      <Stack.Screen name="Book" component={BookScreen} />
      <Stack.Screen name="ChapterQuiz" component={ChapterQuizScreen} />
      <Stack.Screen name="ChapterVocab" component={ChapterVocabScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="GuideEntry" component={GuideEntryScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="BookmarkReview" component={BookmarkReviewScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      {/* Not native modals, which would cover the app's sheets and toasts on iOS. */}
      <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
        <Stack.Screen name="Chapter" component={ChapterScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
