import { z } from 'zod';

/** The longest text that each field accepts. */
export const REPORT_TEXT_LIMITS = {
  placeName: 200,
  numberPlate: 20,
  vehicle: 200,
  driver: 1000,
  description: 5000,
  witnesses: 1000,
  reporterName: 200,
  reporterAddress: 500,
} as const;

export type ReportTextField = keyof typeof REPORT_TEXT_LIMITS;

/** § 5 (4) StVO: the least distance that a motor vehicle keeps when it overtakes a cyclist. */
export const LEGAL_MINIMUM_GAP_CM = { builtUp: 150, outsideBuiltUp: 200 } as const;

export type Area = keyof typeof LEGAL_MINIMUM_GAP_CM;

function createTextSchema(field: ReportTextField): z.ZodString {
  return z.string().trim().max(REPORT_TEXT_LIMITS[field]);
}

/** What the rider adds to a report. An empty text means "not stated". */
export const reportDetailsSchema = z.object({
  placeName: createTextSchema('placeName'),
  area: z.enum(['builtUp', 'outsideBuiltUp']).nullable(),
  numberPlate: createTextSchema('numberPlate'),
  vehicle: createTextSchema('vehicle'),
  driver: createTextSchema('driver'),
  description: createTextSchema('description'),
  witnesses: createTextSchema('witnesses'),
  reporterName: createTextSchema('reporterName'),
  reporterAddress: createTextSchema('reporterAddress'),
});

export type ReportDetails = z.infer<typeof reportDetailsSchema>;

export type Reporter = Pick<ReportDetails, 'reporterName' | 'reporterAddress'>;

export const EMPTY_REPORT_DETAILS: ReportDetails = {
  placeName: '',
  area: null,
  numberPlate: '',
  vehicle: '',
  driver: '',
  description: '',
  witnesses: '',
  reporterName: '',
  reporterAddress: '',
};

export function isTextTooLong(field: ReportTextField, text: string): boolean {
  return !reportDetailsSchema.shape[field].safeParse(text).success;
}
