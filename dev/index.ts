import { registerRootComponent } from "expo";
import { use } from "react";

import { createRootElement } from "./app/createRootElement";

const rootElementPromise = createRootElement();

function DevRoot() {
  return use(rootElementPromise);
}

registerRootComponent(DevRoot);
