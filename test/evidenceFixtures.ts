import type { EvidencePackage } from '../src/domain/evidence';
import type { ReportDetails } from '../src/domain/reportDetails';
import type { RideOrigin } from '../src/domain/types';
import type { Services } from '../src/services/createServices';
import type { TestPlatform } from './createTestPlatform';
import { createTestServices } from './createTestServices';
import {
  buildClip,
  buildUnitRide,
  completeClips,
  UNIT_ORIGIN,
  type RideOptions,
} from './rideFixtures';

export const REPORT_DETAILS: ReportDetails = {
  placeName: 'Karl-Liebknecht-Straße 48, Leipzig',
  area: 'builtUp',
  numberPlate: 'L-XY 1234',
  vehicle: 'White van',
  driver: 'About 50, grey beard',
  description: 'Overtook me despite oncoming traffic.',
  witnesses: 'Max Mustermann',
  reporterName: 'Erika Musterfrau',
  reporterAddress: 'Beispielweg 7\n04107 Leipzig',
};

export interface EventOptions {
  /** Changes to a 120 cm overtake with a clip, at 07:50:20 on 8 January 2027 in Berlin. */
  event?: NonNullable<RideOptions['events']>[number];
  startedAt?: number;
  origin?: Partial<RideOrigin>;
  isClipReady?: boolean;
}

/** Imports a ride with one event. */
export async function seedEvent(
  services: Services,
  { event, startedAt, origin, isClipReady = true }: EventOptions = {},
): Promise<{ rideId: string; eventId: string }> {
  const ride = buildUnitRide({ startedAt, events: [{ clip: buildClip('clip-1'), ...event }] });
  const { rideId } = await services.rideImporter.importRide(ride, { ...UNIT_ORIGIN, ...origin });
  if (isClipReady) {
    await completeClips(services);
  }
  const { events } = await services.rides.getRideDetail(rideId);
  return { rideId, eventId: events[0]!.id };
}

export async function createServicesWithEvent(options?: EventOptions) {
  const services = await createTestServices();
  return { services, ...services, ...(await seedEvent(services, options)) };
}

export async function createServicesWithPackage(options?: EventOptions) {
  const setup = await createServicesWithEvent(options);
  const saved = await setup.evidence.saveEvent(setup.eventId);
  return { ...setup, saved, packageId: saved.id };
}

export function listFilePaths({ files }: TestPlatform, directory: string): string[] {
  return [...files.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
}

/** The test printer writes the report's HTML in place of a PDF. */
export function readReportHtml({ files }: TestPlatform, { pdfUri }: EvidencePackage): string {
  return Buffer.from(files.contents.get(pdfUri)!).toString();
}

/** The visible text of a report, with one space for each run of tags and white space. */
export function extractReportText(html: string | Uint8Array): string {
  return Buffer.from(html)
    .toString()
    .replace(/^[^]*<body>/, '')
    .replace(/(<[^>]*>|\s)+/g, ' ');
}
