/** Text lengths count Unicode code points, so an emoji is one character. */
export const TEXT_LIMITS = {
  displayName: 40,
  householdName: 40,
  listName: 60,
  taskTitle: 200,
  note: 2000,
  itemName: 100,
  quantity: 30,
  couponText: 200,
  venueName: 120,
  wishTitle: 80,
  eventTitle: 120,
} as const;

export const LIMITS = {
  members: 6,
  listsPerHousehold: 200,
  subtasksPerTask: 200,
  repeatEvery: 999,
  tasksPerSelection: 200,
  linesPerPaste: 5000,
  /** How far back a round can be, and still pass a new rule or a stop on to the open one. */
  roundsBehind: 100,
  idsPerWrite: 500,
  writesPerBatch: 500,
  batchKilobytes: 1024,
  keptTextsPerRecord: 20,
  deletedPerPage: 100,
  changesPerPage: 1000,
  amount: 100_000,
  wishPoints: 100,
  inviteDays: 7,
  undoDays: 30,
  removalDays: 90,
  nearbyVenues: 20,
  nearbyMetres: 1000,
} as const;
