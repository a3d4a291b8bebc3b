// The core records, as the rules work on them. Times are milliseconds since 1970. The API's forms,
// with ISO times, are in docs/api.md.

/**
 * A shop: an account and a store number.
 * @typedef {object} Store
 * @property {number} id
 * @property {string} accountId
 * @property {string} accountName
 * @property {string} storeNumber
 * @property {?string} territory
 * @property {?string} openHours As time/openingHours.js spells them, or null for always open.
 */

/**
 * One machine at one store, for as long as none of these details changed. Cleanings, problems,
 * pauses and notes belong to the placement whose times enclose them.
 * @typedef {object} Placement
 * @property {number} id
 * @property {string} machineId
 * @property {number} storeId
 * @property {number} startedAt 0 for a machine's first.
 * @property {?number} endedAt
 * @property {string} siteName
 * @property {string} timezone
 * @property {number} cleaningIntervalHours
 * @property {?string} openHours
 */

/**
 * A machine, with the details of its present store and placement.
 * @typedef {object} Machine
 * @property {string} id
 * @property {string} accountId
 * @property {string} accountName
 * @property {number} accountSince When it came to this account, or 0 if it was never at another.
 * @property {string} storeNumber
 * @property {?string} territory
 * @property {?string} openHours
 * @property {string} siteName
 * @property {string} timezone
 * @property {number} cleaningIntervalHours
 */

/**
 * What a machine's reports add up to.
 * @typedef {object} MachineState
 * @property {?number} firstHeartbeat
 * @property {?number} lastHeartbeat Null until it reports.
 * @property {?number} onlineSince Null while it is silent.
 * @property {number} inServiceSince No problem starts earlier. During a pause, this is its end.
 * @property {?number} lastCleanedAt
 * @property {Slot[]} slots
 * @property {Problem[]} problems Those that are open.
 * @property {number} score
 * @property {?number} nextDeadline When time alone next changes something.
 */

/**
 * @typedef {object} Slot
 * @property {number} slot 1 to 8.
 * @property {?string} flavorName Null when it is not in use.
 * @property {?number} quantityPct Null when unknown.
 * @property {?string} expiresAt An ISO time, or null when unknown.
 * @property {number} parLevelPct
 */

/**
 * One condition on one machine, from its true start to its end, stored once for everyone.
 * @typedef {object} Problem
 * @property {?number} id Null until it is stored.
 * @property {string} type A key of TYPES in alertTypes.js.
 * @property {?number} slot
 * @property {?string} flavorName
 * @property {?number} expiresAt
 * @property {number} startedAt
 * @property {?number} endedAt
 * @property {?('fixed'|'pause'|'move'|'removal'|'retracted')} endedBy
 * @property {?number} clearsAt When a level that is barely above its threshold will have settled.
 */

/**
 * One run of a machine's cleaning cycle, or a cleaning that someone recorded by hand.
 * @typedef {object} Cleaning
 * @property {string} machineId
 * @property {string} id The same whenever this cleaning is sent again.
 * @property {number} statedAt On the sender's clock.
 * @property {number} at The best time on the server's clock.
 * @property {'stated'|'corrected'|'estimated'} timing How `at` was found.
 * @property {?number} receivedAt
 * @property {?number} durationMin
 * @property {'complete'|'aborted'} result
 * @property {?string} userId Set, with `name`, only on one that was recorded by hand.
 * @property {?string} name
 * @property {?string} note
 * @property {?number} withdrawnAt A withdrawn cleaning stays in the log and counts for nothing.
 */

export {};
