/**
 * What a member has flown here as the pilot, and with whom, stored under the member's id. Hours are in hundredths, so
 * that they add exactly, and by aircraft, so that they follow when one turns out to be a simulator.
 * @typedef {object} StudentRecord
 * @property {string} id
 * @property {Object<string, number>} lessonCounts By instructor, the scheduled and completed lessons. Those above 0 can read the record.
 * @property {Object<string, number>} dualHundredths By aircraft.
 * @property {Object<string, number>} soloHundredths By aircraft.
 * @property {Object<string, number>} landingCounts By aircraft.
 * @property {Object<string, number>} groundHundredths By instructor.
 * @property {?string} phone Only while the member shares it.
 */
export const STUDENT_RECORD_DEFAULTS = {
  lessonCounts: {},
  dualHundredths: {},
  soloHundredths: {},
  landingCounts: {},
  groundHundredths: {},
  phone: null,
};

/**
 * A completed lesson as the student's instructors can read it, stored under the booking's id.
 * @typedef {object} Lesson
 * @property {string} id
 * @property {string} memberId The student.
 * @property {string} instructorId
 * @property {?string} aircraftId
 * @property {number} startAt
 * @property {number} hobbsTime
 * @property {number} groundTime
 * @property {?string} summary "What we did".
 * @property {?string} nextPlan "Next time".
 */
export const LESSON_DEFAULTS = { summary: null, nextPlan: null };
