import { z } from 'zod';
import { mergeEdit } from '../mergeEdit.js';
import { applyRecordDefaults } from '../recordTypes.js';

describe('applyRecordDefaults', () => {
  it('gives a booking without fuelGal the default', () => {
    expect(applyRecordDefaults('bookings', { id: 'booking' })).toMatchObject({ fuelGal: null });
  });

  it('keeps a stored value', () => {
    expect(applyRecordDefaults('organizations', { id: 'school', cancelNoticeHours: 0 })).toMatchObject({
      cancelNoticeHours: 0,
    });
  });

  it('completes the inspections inside an aircraft', () => {
    const { inspections } = applyRecordDefaults('aircraft', { id: 'aircraft', inspections: [{ id: 'annual' }] });

    expect(inspections).toMatchObject([{ previousDueHours: null }]);
  });
});

describe('mergeEdit', () => {
  const openedValues = { openingMinute: 420, closingMinute: 1140 };
  const schema = z.any().refine(({ openingMinute, closingMinute }) => openingMinute < closingMinute);
  const mergeChanges = (ownChanges, otherChanges) =>
    mergeEdit({ ...openedValues, ...ownChanges, openedValues }, { ...openedValues, ...otherChanges }, schema);

  it('combines changes of different fields', () => {
    expect(mergeChanges({ openingMinute: 480 }, { closingMinute: 1200 })).toEqual({
      openingMinute: 480,
      closingMinute: 1200,
    });
  });

  it('accepts the same change from both', () => {
    expect(mergeChanges({ openingMinute: 480 }, { openingMinute: 480 })).toMatchObject({ openingMinute: 480 });
  });

  it('refuses different changes of one field', () => {
    expect(() => mergeChanges({ openingMinute: 480 }, { openingMinute: 360 })).toThrow('"openingMinute":360');
  });

  it('refuses changes that are valid only apart', () => {
    expect(() => mergeChanges({ openingMinute: 900 }, { closingMinute: 720 })).toThrow('"closingMinute":720');
  });
});
