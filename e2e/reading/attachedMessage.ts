export const ATTACHED_MESSAGE = {
  filename: 'Booking.eml',
  contentType: 'message/rfc822',
  content: [
    'From: Casa Azul <stay@casa-azul.test>',
    'To: Ann Lee <ann@sender.test>',
    'Date: Mon, 4 Jan 2027 10:00:00 +0000',
    'Subject: Your room is confirmed',
    '',
    'Check-in is from 3pm. Ring the blue door.',
  ].join('\r\n'),
};
