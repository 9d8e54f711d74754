import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ComparisonTarget } from "@/domain/comparison";
import type { Accent, TargetLanguage } from "@/domain/languages";
import type { DrillOptions, QueueItem } from "@/domain/queuePlan";
import type { PaywallReason } from "@/domain/quota";

export type TabParamList = {
  /** `q` comes from a deep link. */
  Search: { q?: string } | undefined;
  Stories: undefined;
  Library: undefined;
  Guides: undefined;
  Saved: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  /** `isMetered` makes the screen count one search when its first results arrive. */
  ClipPlayer: {
    term: string;
    lang: TargetLanguage;
    accent?: Accent;
    clipId?: string;
    isMetered?: boolean;
  };
  ClipQueue: {
    title: string;
    items: QueueItem[];
    startIndex?: number;
    isLooping?: boolean;
    drill?: DrillOptions;
  };
  Lab: {
    word: string;
    lang: TargetLanguage;
    accent?: Accent;
    context?: string;
    preferGuide?: boolean;
  };
  Compare: ComparisonTarget;
  Rehearse: undefined;
  Dictionary: undefined;
  Story: { storyId: string };
  StoryQuiz: { storyId: string };
  StoryVocab: { storyId: string };
  Book: { bookId: string };
  /** Shows the chapter that `ChapterSession` has open. */
  Chapter: undefined;
  ChapterQuiz: { chapterId: string };
  ChapterVocab: { chapterId: string };
  Guide: { guideId: string };
  GuideEntry: { guideId: string; term: string };
  Playlist: { playlistId: string };
  BookmarkReview: { lang: TargetLanguage };
  Settings: undefined;
  Credits: undefined;
  Privacy: undefined;
  Paywall: { reason: PaywallReason };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
