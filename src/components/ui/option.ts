export type Option<Value> = {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
};

/** The props that every single-choice control shares. */
export type ChoiceProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
