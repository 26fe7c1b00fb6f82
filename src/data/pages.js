import { SCHEDULES } from '@cradlenote/core/notebook/vaccines.js';

export const ABOUT = {
  'Not medical advice': [
    'Cradlenote keeps your notes and adds them up. It does not diagnose, and it never suggests a dose. If you are worried about your child, call a doctor or nurse.',
  ],
  'Where the data comes from': [
    'Growth curves: the WHO Child Growth Standards, © World Health Organization, with tables as published by UNICEF and contributors under the BSD 3-Clause licence.',
    'Medicine names and codes: RxNorm and RxTerms, from the US National Library of Medicine. Being listed does not mean that a medicine suits a child.',
    ...Object.values(SCHEDULES).map(
      ({ label, publisher, edition }) => `${label} vaccines: ${publisher}. ${edition}.`,
    ),
    'Milestones: after the 2022 checklists of CDC’s “Learn the Signs. Act Early.”, in our own words.',
    'None of these bodies endorses Cradlenote.',
  ],
  'Type and icons': [
    'Nunito, under the SIL Open Font License. Material Design Icons, under the Apache License 2.0.',
  ],
};

export const PRIVACY = {
  'What is stored': [
    'Your name, your e-mail address and a hash of your password, and all that you log: entries, diary, photos and notebook. They are kept on this phone and on the server that this app connects to. Location data is taken out of photos.',
    'Settings, timers and drafts stay on this phone.',
  ],
  'Who can see it': [
    "A baby's log is seen by its owner and by the one partner whom they invite. The mother's pages are seen only by the account that wrote them.",
    'The log is not end-to-end encrypted, so whoever runs the server can read its database. A widget or a reminder shows the baby’s name and last feed to anyone who sees your screen.',
  ],
  'What is never done': [
    'There are no adverts, analytics or trackers. The app talks only to its own server, which passes an address to its mail server when you ask for a mail.',
    "The server's own log notes which kind of request an account made and when, and holds no names or notes. To limit guessing, it counts tries under a hash of your network address for a few hours.",
  ],
  'Taking it away': [
    'You can export everything from Settings. Signing out removes the log from this phone.',
    'A deleted entry is hidden, and is erased with its baby. A deleted baby is erased from the server after 30 days, and so is a photo that is in no diary day.',
    "Deleting your account erases your name, address, private pages and unshared logs at once. A shared log passes to your partner. Copies can remain in the server's or your phone's backups until those expire.",
  ],
};
