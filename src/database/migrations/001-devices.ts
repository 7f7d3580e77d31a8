export const CREATE_DEVICES = `
  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    ble_id TEXT NOT NULL,
    name TEXT NOT NULL,
    firmware TEXT NOT NULL,
    wifi_ssid TEXT NOT NULL,
    threshold_cm INTEGER NOT NULL,
    pending_threshold_cm INTEGER,
    last_sync_at INTEGER,
    battery_pct INTEGER
  );
`;
