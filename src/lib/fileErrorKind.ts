/** Why a ride file is refused. */
export type FileErrorKind = 'fileTooLarge' | 'fileNotRecognized';
