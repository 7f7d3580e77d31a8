import { pickFiles, press } from './actions';
import type { Session } from './session';

/** Presses the control `label`, and answers its file picker with texts by file name. */
export async function importFiles(
  session: Session,
  textsByName: Record<string, string>,
  label: string | RegExp = session.t('devices.importFile'),
): Promise<void> {
  const files = Object.entries(textsByName).map(([name, text]) => ({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  }));
  await pickFiles(session, files, () => press(session, label));
}
