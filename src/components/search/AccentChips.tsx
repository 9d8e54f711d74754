import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/ChipGroup";
import { ACCENT_FILTERS, type AccentFilter } from "@/domain/languages";

type Props = { value: AccentFilter; onChange: (filter: AccentFilter) => void };

export function AccentChips({ value, onChange }: Props) {
  const { t } = useTranslation();
  const options = ACCENT_FILTERS.map((filter) => ({
    value: filter,
    label: t(`common.accents.${filter}`),
  }));
  return (
    <ChipGroup label={t("search.accent")} options={options} value={value} onChange={onChange} />
  );
}
