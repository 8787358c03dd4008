import { IconText } from './icon-text';

export function FieldError({ message }: Readonly<{ message: string | undefined }>) {
  return message ? <IconText icon="error" color="dangerText" text={message} /> : null;
}
