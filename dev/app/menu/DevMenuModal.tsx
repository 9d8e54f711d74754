import { reloadAppAsync } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Modal, Platform } from "react-native";

import { DevMenu } from "./DevMenu";

const MENU_KEY = "F2";

/** Has no button on screen: it opens from Expo's developer menu, or with F2 in a browser. */
export function DevMenuModal() {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (Platform.OS !== "web") {
      void registerDevMenuItems([
        { name: "Earshot dev menu", shouldCollapse: true, callback: () => setIsOpen(true) },
      ]);
      return;
    }
    const handleKeyDown = ({ key }: KeyboardEvent) => key === MENU_KEY && setIsOpen(true);
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, []);

  const closeMenu = () => setIsOpen(false);

  return (
    <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={closeMenu}>
      <DevMenu onRestart={() => void reloadAppAsync()} onClose={closeMenu} />
    </Modal>
  );
}
