import { flushPromises } from '../../../dev/fakes/clock';
import {
  buildAppRule,
  buildChildLimit,
  buildHeadphonesSchedule,
  buildSchedule,
  LAUNCHER,
  NOTES,
  PREMIUM,
} from '../../../test/fixtures';
import { startAppWithOverlay } from '../../../test/runtimeHarness';

const DATES = { Mon: '2027-01-11', Tue: '2027-01-12', Fri: '2027-01-15', Sat: '2027-01-16' };
const NIGHT = buildSchedule();
const LIMIT = { hearingSettings: buildChildLimit() };

const buildMute = (start, end) => buildSchedule({ id: start, start, end, action: 'mute' });
const toIsoTime = (time) => `${DATES[time.slice(0, 3)]}T${time.slice(4)}:00`;

const advanceTo = (time) => (app) => app.advanceTo(toIsoTime(time));
const setClockTo = (time) => (app) => app.phone.setTime(toIsoTime(time));
const setSystemVolume = (index) => (app) => app.phone.setSystemVolume('media', index);
const openApp = (packageName) => (app) => app.phone.setForegroundApp(packageName);
const updateRecord = (name, change) => (app) => app.updateRecord(name, change);
const increaseVolume = (app) => app.tapKey('volUp');
const decreaseVolume = (app) => app.tapKey('volDown');
const dragBarToTop = (app) => app.runtime.panelBars.setBarValue('media', 100, true);
const connectHeadphones = (app) => app.phone.setHeadphonesConnected(true);
const disconnectHeadphones = (app) => app.phone.setHeadphonesConnected(false);
const overrideRule = (app) => app.runtime.volume.overrideRule();
const killProcess = (app) => app.killProcess();
const startProcess = (app) => app.startProcess();
const crashAtNextWrite = (app) => {
  app.device.setVolume = () => {
    app.killProcess();
    return app.phone.getVolume('media');
  };
};

/** A step is an event, the media index expected after it, and the kind of the expected message. */
const EXAMPLES = [
  {
    title: 'steps one index up and down',
    level: [7, 15],
    steps: [
      [increaseVolume, 8],
      [decreaseVolume, 7],
    ],
  },
  ...[
    [21, 30, 6],
    [11, 15, 3],
    [5, 7, 1],
  ].map(([index, maxIndex, nightIndex]) => ({
    title: `lowers the volume for the night with ${maxIndex} steps`,
    level: [index, maxIndex],
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), nightIndex],
      [advanceTo('Tue 06:59'), nightIndex],
      [advanceTo('Tue 07:00'), index],
    ],
  })),
  {
    title: 'restores the exact index with 150 steps',
    level: [106, 150],
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), 30],
      [advanceTo('Tue 07:00'), 106],
      [increaseVolume, 116],
    ],
  },
  {
    title: 'mutes while headphones are connected',
    records: { schedules: [buildHeadphonesSchedule()] },
    steps: [
      [connectHeadphones, 0],
      [disconnectHeadphones, 11],
    ],
  },
  {
    title: 'stops at the child limit with 30 steps',
    level: [14, 30],
    records: LIMIT,
    steps: [
      [increaseVolume, 15],
      [increaseVolume, 15, 'childLimit'],
    ],
  },
  {
    title: 'rounds the child limit down with 15 steps',
    level: [6, 15],
    records: LIMIT,
    steps: [
      [increaseVolume, 7],
      [increaseVolume, 7, 'childLimit'],
      [setSystemVolume(15), 7, 'childLimit'],
    ],
  },
  {
    title: "keeps user input at or below a schedule's level",
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [increaseVolume, 3, 'ruleBound'],
      [decreaseVolume, 2],
      [increaseVolume, 3],
      [setSystemVolume(9), 3, 'ruleBound'],
    ],
  },
  {
    title: 'lifts the bound for one night with Override',
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [overrideRule, 3],
      [increaseVolume, 4],
      [advanceTo('Tue 07:00'), 11],
      [advanceTo('Tue 22:00'), 3],
      [increaseVolume, 3, 'ruleBound'],
    ],
  },
  {
    title: 'keeps the child limit after Override',
    level: [6, 15],
    records: { ...LIMIT, schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [overrideRule, 3],
      [dragBarToTop, 7, 'childLimit'],
    ],
  },
  {
    title: 'applies the later of two nested schedules',
    records: {
      schedules: [
        NIGHT,
        buildSchedule({ id: 'late', start: '23:00', end: '01:00', volumePct: 40 }),
      ],
    },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [advanceTo('Mon 23:00'), 6],
      [advanceTo('Tue 01:00'), 3],
      [advanceTo('Tue 07:00'), 11],
    ],
  },
  {
    title: 'suspends a schedule during a restore schedule',
    records: {
      schedules: [
        buildMute('09:00', '17:00'),
        buildSchedule({ start: '12:00', end: '13:00', action: 'restore' }),
      ],
    },
    steps: [
      [advanceTo('Tue 09:00'), 0],
      [advanceTo('Tue 12:00'), 11],
      [decreaseVolume, 10],
      [advanceTo('Tue 13:00'), 0],
      [advanceTo('Tue 17:00'), 10],
    ],
  },
  {
    title: 'ranks an app rule above a schedule',
    records: { schedules: [NIGHT], appRules: [buildAppRule({ volumePct: 60 })] },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [openApp(NOTES), 9],
      [openApp(LAUNCHER), 3],
      [advanceTo('Tue 07:00'), 11],
    ],
  },
  {
    title: 'ranks the child limit above an app rule',
    level: [4, 15],
    records: { ...LIMIT, appRules: [buildAppRule({ volumePct: 100 })] },
    steps: [
      [openApp(NOTES), 7],
      [updateRecord('hearingSettings', { childLimitOn: false }), 7],
      [openApp(LAUNCHER), 4],
    ],
  },
  {
    title: 'runs an overnight schedule from its start day only',
    records: { schedules: [buildSchedule({ days: [5] })] },
    steps: [
      [advanceTo('Fri 03:00'), 11],
      [advanceTo('Fri 22:00'), 3],
      [advanceTo('Sat 06:59'), 3],
      [advanceTo('Sat 07:00'), 11],
      [advanceTo('Sat 22:00'), 11],
    ],
  },
  {
    title: "keeps the user's level across a restart during a schedule",
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [decreaseVolume, 2],
      [killProcess, 2],
      [advanceTo('Tue 02:00'), 2],
      [startProcess, 2],
      [advanceTo('Tue 07:00'), 11],
    ],
  },
  {
    title: 'catches up with a start and an end that it missed',
    records: { schedules: [NIGHT] },
    steps: [
      [killProcess, 11],
      [advanceTo('Mon 23:00'), 11],
      [startProcess, 3],
      [killProcess, 3],
      [advanceTo('Tue 09:00'), 3],
      [startProcess, 11],
    ],
  },
  {
    title: 'restores after a crash before the restore write',
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [crashAtNextWrite, 3],
      [advanceTo('Tue 07:00'), 3],
      [startProcess, 11],
    ],
  },
  {
    title: 'repeats the end when the clock goes back an hour',
    records: { schedules: [buildSchedule({ end: '01:30' })] },
    steps: [
      [advanceTo('Tue 01:29'), 3],
      [advanceTo('Tue 01:30'), 11],
      [setClockTo('Tue 01:00'), 3],
      [advanceTo('Tue 01:30'), 11],
    ],
  },
  {
    title: 'follows an edit and a deletion of the active schedule',
    records: { schedules: [NIGHT] },
    steps: [
      [advanceTo('Mon 23:00'), 3],
      [updateRecord('schedules', [buildSchedule({ volumePct: 40 })]), 6],
      [updateRecord('schedules', []), 11],
    ],
  },
  {
    title: 'restores absent headphones when they return',
    records: { schedules: [buildHeadphonesSchedule()] },
    steps: [
      [connectHeadphones, 0],
      [disconnectHeadphones, 11],
      [updateRecord('schedules', []), 11],
      [connectHeadphones, 9],
    ],
  },
  {
    title: 'stops the third schedule and keeps the child limit after a lapse',
    level: [7, 15],
    records: {
      ...LIMIT,
      schedules: [buildMute('09:00', '10:00'), buildMute('11:00', '12:00'), NIGHT],
    },
    steps: [
      [advanceTo('Mon 22:00'), 3],
      [updateRecord('entitlement', { status: 'free' }), 7],
      [increaseVolume, 7, 'childLimit'],
    ],
  },
];

test.each(EXAMPLES)(
  '$title',
  async ({ level: [mediaIndex, maxIndex] = [11, 15], records, steps }) => {
    const app = await startAppWithOverlay(
      {},
      { mediaIndex, maxIndex, records: { ...PREMIUM, ...records } },
    );
    const results = [];

    for (const [runEvent] of steps) {
      app.runtime.popover.close();
      await runEvent(app);
      await flushPromises();
      results.push([app.getMediaIndex(), app.getMessage()?.kind]);
    }

    expect(results).toEqual(steps.map(([, index, messageKind]) => [index, messageKind]));
  },
);
