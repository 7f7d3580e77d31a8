/** Why a ride file is refused. */
export type FileErrorKind =
  | 'fileTooLarge'
  | 'fileUnreadable'
  | 'fileEmpty'
  | 'fileNotRecognized'
  | 'fileFormatUnsupported'
  | 'fileColumnMissing'
  | 'fileColumnRepeated'
  | 'fileQuoteUnclosed'
  | 'fileRowIncomplete'
  | 'fileRowsOutOfOrder'
  | 'fileDateInvalid'
  | 'fileTimeInvalid'
  | 'fileValueInvalid'
  | 'fileHasNoRide';
