import * as Haptics from "expo-haptics";

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? Success : Warning);
}
