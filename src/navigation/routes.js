// Each route's screen, loaded when it is first shown.
import AccountScreen from '../screens/account/AccountScreen.js';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen.js';
import CheckMailScreen from '../screens/account/CheckMailScreen.js';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen.js';
import ForgotPasswordScreen from '../screens/account/ForgotPasswordScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import SignUpScreen from '../screens/account/SignUpScreen.js';
import BabyProfileScreen from '../screens/baby/BabyProfileScreen.js';
import BabySetupScreen from '../screens/baby/BabySetupScreen.js';
import SharingScreen from '../screens/baby/SharingScreen.js';
import DiaryEditorScreen from '../screens/diary/DiaryEditorScreen.js';
import PhotoViewerScreen from '../screens/diary/PhotoViewerScreen.js';
import DayFiguresScreen from '../screens/graphs/DayFiguresScreen.js';
import DoctorSummaryScreen from '../screens/notebook/DoctorSummaryScreen.js';
import MilestoneChecklistScreen from '../screens/notebook/MilestoneChecklistScreen.js';
import NotebookRecordScreen from '../screens/notebook/NotebookRecordScreen.js';
import NotebookSectionScreen from '../screens/notebook/NotebookSectionScreen.js';
import SickDaysScreen from '../screens/notebook/SickDaysScreen.js';
import VaccinesScreen from '../screens/notebook/VaccinesScreen.js';
import AboutScreen from '../screens/settings/AboutScreen.js';
import ExportScreen from '../screens/settings/ExportScreen.js';
import ImportScreen from '../screens/settings/ImportScreen.js';
import PrivacyScreen from '../screens/settings/PrivacyScreen.js';
import RecordTypesScreen from '../screens/settings/RecordTypesScreen.js';
import BabiesScreen from '../screens/today/BabiesScreen.js';
import CalendarScreen from '../screens/today/CalendarScreen.js';
import EntryScreen from '../screens/today/EntryScreen.js';
import Last24HoursScreen from '../screens/today/Last24HoursScreen.js';
import NursingTimerScreen from '../screens/today/NursingTimerScreen.js';
import SyncScreen from '../screens/today/SyncScreen.js';
import TabNavigator from './TabNavigator.js';

/** Where the app opens: signed out, signed in without a baby, and with one. */
export const FIRST_ROUTES = {
  nothing: { SignIn: () => SignInScreen },
  user: { BabySetup: () => BabySetupScreen },
  baby: { Tabs: () => TabNavigator },
};

export const OPEN_ROUTES = {
  SignUp: () => SignUpScreen,
  ForgotPassword: () => ForgotPasswordScreen,
  CheckMail: () => CheckMailScreen,
  Privacy: () => PrivacyScreen,
  About: () => AboutScreen,
};

export const USER_ROUTES = {
  SignInAgain: () => SignInScreen,
  Account: () => AccountScreen,
  ChangePassword: () => ChangePasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
  PrivatePages: () => NotebookSectionScreen,
  NotebookRecord: () => NotebookRecordScreen,
  Sync: () => SyncScreen,
};

export const BABY_ROUTES = {
  NursingTimer: () => NursingTimerScreen,
  AddBaby: () => BabySetupScreen,
  BabyProfile: () => BabyProfileScreen,
  Sharing: () => SharingScreen,
  RecordTypes: () => RecordTypesScreen,
  Import: () => ImportScreen,
  Export: () => ExportScreen,
  DiaryEditor: () => DiaryEditorScreen,
  PhotoViewer: () => PhotoViewerScreen,
  Allergies: () => NotebookSectionScreen,
  Visits: () => NotebookSectionScreen,
  Appointments: () => NotebookSectionScreen,
  Vaccines: () => VaccinesScreen,
  MilestoneChecklist: () => MilestoneChecklistScreen,
  SickDays: () => SickDaysScreen,
  DoctorSummary: () => DoctorSummaryScreen,
};

export const SHEET_ROUTES = {
  Entry: () => EntryScreen,
  Calendar: () => CalendarScreen,
  Last24Hours: () => Last24HoursScreen,
  DayFigures: () => DayFiguresScreen,
  Babies: () => BabiesScreen,
};
