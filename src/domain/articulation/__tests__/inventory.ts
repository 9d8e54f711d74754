import phonemes from "../../../../test-fixtures/phonemes.json";
import { createMouthPose } from "../createMouthPose";
import type { Articulation } from "../types";

export const INVENTORY = phonemes as Record<string, Articulation[]>;

export function getPhoneme(symbol: string, durMs = 100) {
  return { symbol, durMs, poses: INVENTORY[symbol]! };
}

export function getPose(symbol: string, poseIndex = 0) {
  return createMouthPose(INVENTORY[symbol]![poseIndex]!);
}
