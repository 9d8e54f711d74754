import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { ACCENT_FILTERS, type AccentFilter } from "@/domain/languages";

type Props = {
  label: string;
  value: AccentFilter;
  onChange: (filter: AccentFilter) => void;
  onClose: () => void;
};

export function AccentSheet(sheetProps: Props) {
  const { t } = useTranslation();
  const options = ACCENT_FILTERS.map((filter) => ({
    value: filter,
    label: t(`common.accentNames.${filter}`),
  }));
  return <OptionSheet {...sheetProps} options={options} />;
}
