import { act, renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import { configureLanguage } from "@/i18n/translate";
import { writeSettings } from "@/repositories/settingsRepository";
import { createServices } from "@/services/createServices";
import { ServicesContext } from "@/state/servicesContext";
import { createFakeAdapters } from "../../../dev/adapters/fakeAdapters";

/** Runs `action`, then advances the clock by `durationMs` and completes the work that becomes due. */
export async function performAction(action, durationMs = 1) {
  await act(async () => {
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function advanceClock(durationMs) {
  return performAction(() => {}, durationMs);
}

/**
 * Launches the real routes at `url`, after onboarding unless `settings` says otherwise. Returns the
 * fake adapters, `services`, `getPathname()` and `getRenderCount()`.
 */
export async function renderApp(
  url = "/",
  { adapters = createFakeAdapters(), settings } = {},
) {
  await writeSettings(adapters, { onboarded: true, ...settings });
  configureLanguage(adapters.system.getLanguageTags());
  const services = createServices(adapters);
  let renderCount = 0;

  function Providers({ children }) {
    return (
      <Profiler id="app" onRender={() => renderCount++}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    );
  }

  // renderRouter installs a new fake clock, which also drops the timers of a service driver.
  const nowMs = Date.now();
  const { getPathname } = renderRouter("./src/app", {
    initialUrl: url,
    wrapper: Providers,
  });
  jest.setSystemTime(nowMs);
  await advanceClock(1);
  return {
    ...adapters,
    services,
    getPathname,
    getRenderCount: () => renderCount,
  };
}
