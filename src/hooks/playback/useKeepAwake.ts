import { useEffect, useId } from "react";

import { useServices } from "@/services/ServicesContext";

/** Keeps the screen on while `isActive` is true. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [keepAwake, tag, isActive]);
}
