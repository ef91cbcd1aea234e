// The package publishes types only for its main entry, which bundles 735 kB of zone data.
declare module 'moment-timezone/moment-timezone' {
  import moment = require('moment-timezone');
  export = moment;
}
