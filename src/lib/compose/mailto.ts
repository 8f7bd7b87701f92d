import { parseRecipients } from './recipients';
import type { Recipients } from './types';

export interface MailtoFields extends Recipients {
  subject: string;
  body: string;
}

export function isMailtoUrl(url: string): boolean {
  return /^mailto:/i.test(url);
}

/** Leaves a sequence that is not UTF-8 as it is. Unlike in a form, "+" is not a space. */
function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** Parses an RFC 6068 URL. Other fields, such as `from` and `attach`, are ignored. */
export function parseMailtoUrl(url: string): MailtoFields {
  const [path = '', ...queryParts] = url.replace(/^\s*mailto:\/*/i, '').split('?');
  const parameters = `to=${path}&${queryParts.join('?')}`.split('&');
  const getValues = (name: string): string[] =>
    parameters
      .filter((parameter) => parameter.toLowerCase().startsWith(`${name}=`))
      .map((parameter) => decodePercentEscapes(parameter.slice(name.length + 1)));

  return {
    to: parseRecipients(getValues('to').join(',')),
    cc: parseRecipients(getValues('cc').join(',')),
    bcc: parseRecipients(getValues('bcc').join(',')),
    subject: getValues('subject')[0]?.replace(/[\r\n\0]+/g, ' ') ?? '',
    body: getValues('body').join('\n').replace(/\r\n?/g, '\n'),
  };
}
