import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createPhoneServices } from "@/services/createPhoneServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the API's address when the app is built");
}

const services = createPhoneServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
