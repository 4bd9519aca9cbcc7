import { useEffect, useReducer, type ReactElement } from 'react';

import { readDeviceState, writeDeviceState, type DeviceState } from './deviceState';

const CHOICES: { [Field in keyof DeviceState]?: DeviceState[Field][] } = {
  locationOutcome: ['located', 'denied', 'blocked', 'servicesDisabled', 'unavailable'],
  locationPermission: ['undetermined', 'granted', 'denied', 'blocked'],
  isCalendarAllowed: [true, false],
  installedNavigationApps: [
    ['googleMaps'],
    ['yandexNavigation'],
    ['googleMaps', 'yandexNavigation'],
    [],
  ],
  isOffline: [false, true],
  mapUnavailable: [false, true],
};

const RECORDED_FIELDS = ['calendarEvents', 'openedUrls', 'sharedTexts'] as const;

/** The preview's /device page: sets the simulated phone's state and shows what the app did to it. */
export function DevicePanel(): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    window.addEventListener('storage', rerender);
    return () => window.removeEventListener('storage', rerender);
  }, []);

  return (
    <main style={{ font: '15px system-ui', padding: 24, overflow: 'auto' }}>
      <h1>Simulated phone</h1>
      {(Object.keys(CHOICES) as (keyof DeviceState)[]).map((field) => (
        <p key={field}>
          <label>
            {field}{' '}
            <select
              value={JSON.stringify(readDeviceState(field))}
              onChange={(event) => {
                writeDeviceState(field, JSON.parse(event.target.value));
                rerender();
              }}
            >
              {CHOICES[field]?.map((choice) => (
                <option key={JSON.stringify(choice)}>{JSON.stringify(choice)}</option>
              ))}
            </select>
          </label>
        </p>
      ))}
      {RECORDED_FIELDS.map((field) => (
        <section key={field}>
          <h2>{field}</h2>
          <pre>{JSON.stringify(readDeviceState(field), null, 2)}</pre>
        </section>
      ))}
    </main>
  );
}
