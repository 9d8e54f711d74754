import { useEffect, useState, type ReactNode } from "react";

import { AudiobookContext } from "@/hooks/useAudiobooks";
import { createAudiobookServices } from "@/services/audiobooks/audiobookServices";
import { useServices } from "@/services/ServicesContext";
import { useAppStores } from "@/storage/appStores";

type Props = { children: ReactNode };

export function AudiobookProvider({ children }: Props) {
  const services = useServices();
  const { database } = useAppStores();
  const [audiobookServices] = useState(() => createAudiobookServices(services, database));

  useEffect(() => audiobookServices.start(), [audiobookServices]);

  return <AudiobookContext value={audiobookServices}>{children}</AudiobookContext>;
}
