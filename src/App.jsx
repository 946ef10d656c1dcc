import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState } from "react";
import { configureLanguage } from "@/i18n/translate";
import { createServices } from "@/services/createServices";
import { ServicesContext } from "@/state/servicesContext";

const routeContext = require.context("./app");

// Android mounts App again in the same runtime when it recreates the activity. A second set of
// services would run launch recovery on the captures that the first set is still processing.
const servicesByAdapters = new WeakMap();

preventAutoHideAsync();

function initializeApp(adapters) {
  configureLanguage(adapters.system.getLanguageTags());
  if (!servicesByAdapters.has(adapters))
    servicesByAdapters.set(adapters, createServices(adapters));
  return servicesByAdapters.get(adapters);
}

export default function App({ adapters }) {
  const [services] = useState(() => initializeApp(adapters));
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
