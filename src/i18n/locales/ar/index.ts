import common from "./common.json";
import settings from "./settings.json";
import saved from "./saved.json";
import paywall from "./paywall.json";
import flashcards from "./flashcards.json";
import search from "./search.json";
import player from "./player.json";
import transcript from "./transcript.json";
import lab from "./lab.json";
import wordSheet from "./wordSheet.json";
import dictionary from "./dictionary.json";
import stories from "./stories.json";
import quiz from "./quiz.json";
import guides from "./guides.json";
import library from "./library.json";
import practice from "./practice.json";

export default {
  common,
  settings,
  saved,
  paywall,
  flashcards,
  search,
  player,
  transcript,
  lab,
  wordSheet,
  dictionary,
  stories,
  quiz,
  guides,
  library,
  practice,
};
