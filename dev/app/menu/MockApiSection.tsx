import axios from "axios";
import { useEffect, useState } from "react";

import { MOCK_API_MODES, MODE_PATH, type MockApiMode } from "../../mock-api/modes";
import { getApiUrl } from "../apiUrl";
import { createChoiceItems, MenuSection } from "./MenuSection";

type ModeBody = { mode: MockApiMode };

export function MockApiSection() {
  const [mode, setMode] = useState<MockApiMode>();
  const modeUrl = getApiUrl() + MODE_PATH;

  useEffect(() => {
    void axios.get<ModeBody>(modeUrl).then(({ data }) => setMode(data.mode));
  }, [modeUrl]);

  async function selectMode(newMode: MockApiMode) {
    const { data } = await axios.put<ModeBody>(modeUrl, { mode: newMode });
    setMode(data.mode);
  }

  return (
    <MenuSection title="Mock API" items={createChoiceItems(MOCK_API_MODES, mode, selectMode)} />
  );
}
