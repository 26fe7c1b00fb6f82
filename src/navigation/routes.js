// Each route's `getComponent`. `require` defers a screen's modules until it is first shown. Metro's
// inlineRequires does not defer default imports.

/** Where the app opens: signed out, signed in without a baby, and with one. */
export const FIRST_ROUTES = {
  nothing: { SignIn: () => require('../screens/account/SignInScreen.js').default },
  user: { BabySetup: () => require('../screens/baby/BabySetupScreen.js').default },
  baby: { Tabs: () => require('./TabNavigator.js').default },
};

export const OPEN_ROUTES = {
  SignUp: () => require('../screens/account/SignUpScreen.js').default,
  ForgotPassword: () => require('../screens/account/ForgotPasswordScreen.js').default,
  CheckMail: () => require('../screens/account/CheckMailScreen.js').default,
  Privacy: () => require('../screens/settings/PrivacyScreen.js').default,
  About: () => require('../screens/settings/AboutScreen.js').default,
};

export const USER_ROUTES = {
  SignInAgain: () => require('../screens/account/SignInScreen.js').default,
  Account: () => require('../screens/account/AccountScreen.js').default,
  ChangePassword: () => require('../screens/account/ChangePasswordScreen.js').default,
  DeleteAccount: () => require('../screens/account/DeleteAccountScreen.js').default,
  PrivatePages: () => require('../screens/notebook/NotebookSectionScreen.js').default,
  NotebookRecord: () => require('../screens/notebook/NotebookRecordScreen.js').default,
  Sync: () => require('../screens/today/SyncScreen.js').default,
};

export const BABY_ROUTES = {
  NursingTimer: () => require('../screens/today/NursingTimerScreen.js').default,
  AddBaby: () => require('../screens/baby/BabySetupScreen.js').default,
  BabyProfile: () => require('../screens/baby/BabyProfileScreen.js').default,
  Sharing: () => require('../screens/baby/SharingScreen.js').default,
  RecordTypes: () => require('../screens/settings/RecordTypesScreen.js').default,
  Import: () => require('../screens/settings/ImportScreen.js').default,
  Export: () => require('../screens/settings/ExportScreen.js').default,
  DiaryEditor: () => require('../screens/diary/DiaryEditorScreen.js').default,
  PhotoViewer: () => require('../screens/diary/PhotoViewerScreen.js').default,
  Allergies: () => require('../screens/notebook/NotebookSectionScreen.js').default,
  Visits: () => require('../screens/notebook/NotebookSectionScreen.js').default,
  Appointments: () => require('../screens/notebook/NotebookSectionScreen.js').default,
  Vaccines: () => require('../screens/notebook/VaccinesScreen.js').default,
  MilestoneChecklist: () => require('../screens/notebook/MilestoneChecklistScreen.js').default,
  SickDays: () => require('../screens/notebook/SickDaysScreen.js').default,
  DoctorSummary: () => require('../screens/notebook/DoctorSummaryScreen.js').default,
};

export const SHEET_ROUTES = {
  Entry: () => require('../screens/today/EntryScreen.js').default,
  Calendar: () => require('../screens/today/CalendarScreen.js').default,
  Last24Hours: () => require('../screens/today/Last24HoursScreen.js').default,
  DayFigures: () => require('../screens/graphs/DayFiguresScreen.js').default,
  Babies: () => require('../screens/today/BabiesScreen.js').default,
};
