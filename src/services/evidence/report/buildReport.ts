import type { ClipFacts, PackageDraft } from '../../../domain/evidence';
import { EMPTY_REPORT_DETAILS, LEGAL_MINIMUM_GAP_CM } from '../../../domain/reportDetails';
import type { ServiceContext } from '../../serviceContext';
import { formatExportName, formatReference } from '../fileNames';
import {
  buildIncidentSection,
  buildOptionalRow,
  formatClipOffset,
  type SectionInput,
} from './incidentSection';
import type { Report, ReportSection } from './types';

const ACCOUNT_FIELDS = ['numberPlate', 'vehicle', 'driver', 'description', 'witnesses'] as const;

/** Compares the gap with the law, not with the rider's own threshold. */
function buildLawSection({ t, formatter, facts, details }: SectionInput): ReportSection {
  const paragraphs: string[] = [t('report.law.citation')];
  const minimumCm = LEGAL_MINIMUM_GAP_CM[details.area ?? 'builtUp'];
  if (facts.gapCm !== null && facts.gapCm < minimumCm) {
    const shortfall = formatter.formatGap(minimumCm - facts.gapCm);
    paragraphs.push(t(`report.law.shortfall.${details.area ?? 'unknown'}`, { shortfall }));
  }
  return { title: t('report.law.title'), rows: [], paragraphs };
}

function buildAccountSection({ t, details }: SectionInput): ReportSection {
  const rows = ACCOUNT_FIELDS.map((field) =>
    buildOptionalRow(t(`report.account.${field}`), details[field], t('report.notStated')),
  );
  return { title: t('report.account.title'), rows, paragraphs: [] };
}

function buildRecorderSection({ t, facts }: SectionInput): ReportSection {
  return {
    title: t('report.recorder.title'),
    rows: [
      { label: t('report.recorder.kind'), value: t(`report.recorder.kinds.${facts.source}`) },
      buildOptionalRow(t('report.recorder.serialNumber'), facts.deviceId, t('report.notRecorded')),
      buildOptionalRow(t('report.recorder.firmware'), facts.firmware, t('report.notRecorded')),
    ],
    paragraphs: [t('report.recorder.calibration')],
  };
}

function buildMissingVideoSection({ t, facts }: SectionInput): ReportSection {
  const neverRecordedReason = facts.source === 'openbikesensor' ? 'noCamera' : 'notRecorded';
  const reason = facts.recordedClip ? 'notIncluded' : neverRecordedReason;
  return { title: t('report.video.title'), rows: [], paragraphs: [t(`report.video.${reason}`)] };
}

function buildVideoSection(
  { t, formatter }: SectionInput,
  clip: ClipFacts,
  fileName: string,
): ReportSection {
  const size = t('report.video.sizeValue', {
    size: formatter.formatBytes(clip.sizeBytes),
    byteCount: formatter.formatNumber(clip.sizeBytes),
  });
  const length = t('report.video.lengthValue', {
    duration: formatter.formatDuration(clip.durationS),
    offset: formatClipOffset(formatter, clip.eventOffsetS),
  });
  return {
    title: t('report.video.title'),
    rows: [
      { label: t('report.video.fileName'), value: fileName, style: 'code' },
      { label: t('report.video.size'), value: size },
      { label: t('report.video.length'), value: length },
      { label: t('report.video.sha256'), value: clip.sha256, style: 'code' },
      { label: t('report.video.unixCommand'), value: `shasum -a 256 ${fileName}`, style: 'code' },
      {
        label: t('report.video.windowsCommand'),
        value: `certutil -hashfile ${fileName} SHA256`,
        style: 'code',
      },
    ],
    paragraphs: [t('report.video.hashNote')],
  };
}

/** The declaration names the reference, because the signature is not on the first page. */
function buildReporterSection({ t, details }: SectionInput, reference: string): ReportSection {
  return {
    title: t('report.reporter.title'),
    rows: [
      buildOptionalRow(t('report.reporter.name'), details.reporterName, t('report.notStated')),
      buildOptionalRow(
        t('report.reporter.address'),
        details.reporterAddress,
        t('report.notStated'),
      ),
    ],
    paragraphs: [t('report.reporter.declaration', { reference })],
    signatureLabels: {
      placeAndDate: t('report.reporter.placeAndDate'),
      signature: t('report.reporter.signature'),
    },
  };
}

export function buildReport(
  context: Pick<ServiceContext, 'i18n' | 'formatters'>,
  draft: PackageDraft,
  stillBase64: string | null,
): Report {
  const { id, createdAt, facts, details, clip, reportLanguage } = draft;
  const t = context.i18n.getFixedT(reportLanguage);
  const formatter = context.formatters[reportLanguage];
  const input = { t, formatter, facts, details: details ?? EMPTY_REPORT_DETAILS };
  const reference = formatReference(id);
  const sections = [
    buildIncidentSection(input, stillBase64),
    ...(facts.type === 'fall' ? [] : [buildLawSection(input)]),
    buildAccountSection(input),
    buildRecorderSection(input),
    clip
      ? buildVideoSection(input, clip, `${formatExportName(context, draft)}.mp4`)
      : buildMissingVideoSection(input),
    buildReporterSection(input, reference),
  ];
  return {
    language: reportLanguage,
    title: t('report.title'),
    subtitle: t('report.subtitle'),
    reference: t('report.reference', { reference }),
    savedOn: t('report.savedOn', {
      date: formatter.formatInstant(createdAt, 'fullDate', facts.utcOffsetMinutes),
    }),
    sections: sections.map((section, index) => ({
      ...section,
      title: `${index + 1}. ${section.title}`,
    })),
  };
}
