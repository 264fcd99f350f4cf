import { AIRCRAFT_DEFAULTS, getLandingClass, getRegistrationKey } from '@ramplight/domain';

/** `values` are those of aircraftFormSchema. */
export function buildNewAircraft({ organization }, id, values) {
  const aircraft = { ...AIRCRAFT_DEFAULTS, ...values };
  return {
    ...aircraft,
    ...getLandingClass(aircraft),
    id,
    orgId: organization.id,
    registrationKey: getRegistrationKey(values.registration),
  };
}
