/**
 * `event_id` is not a foreign key, because a package outlives its ride. `facts` and `details` are
 * JSON.
 */
export const CREATE_EVIDENCE = `
  CREATE TABLE evidence_packages (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    facts TEXT NOT NULL,
    details TEXT,
    report_language TEXT NOT NULL,
    clip_uri TEXT,
    still_uri TEXT,
    pdf_uri TEXT NOT NULL,
    held INTEGER NOT NULL DEFAULT 0,
    exported_at INTEGER
  );
`;
