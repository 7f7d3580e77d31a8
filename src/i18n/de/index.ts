import { common } from './common';
import { devices } from './devices';
import { errors } from './errors';
import { event } from './event';
import { evidence } from './evidence';
import { hazardReport } from './hazardReport';
import { hotspots } from './hotspots';
import { map } from './map';
import { report } from './report';
import { rideFiles } from './rideFiles';
import { rides } from './rides';
import { settings } from './settings';
import { sharing } from './sharing';
import { surveys } from './surveys';
import { sync } from './sync';
import { welcome } from './welcome';

export const de = {
  common,
  devices,
  errors,
  event,
  evidence,
  hazardReport,
  hotspots,
  map,
  report,
  rideFiles,
  rides,
  settings,
  sharing,
  surveys,
  sync,
  welcome,
};
