// Each route maps to a function that loads its screen, so that starting the app evaluates only the
// first screen. A screen documents its own params.

/** Shown while nobody is signed in. */
export const SIGNED_OUT_ROUTES = {
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  SignUp: () => require('../screens/SignUpScreen').SignUpScreen,
  ResetPassword: () => require('../screens/ResetPasswordScreen').ResetPasswordScreen,
};

/** Full screens, pushed over the tabs. */
export const SCREEN_ROUTES = {
  // Race weekend
  EventDetail: () => require('../screens/EventDetailScreen').EventDetailScreen,

  // Personal planning
  SharedAvailability: () => require('../screens/SharedAvailabilityScreen').SharedAvailabilityScreen,

  // Event planning
  EventOverview: () => require('../screens/EventOverviewScreen').EventOverviewScreen,
  EventItems: () => require('../screens/EventItemsScreen').EventItemsScreen,
  EventHotels: () => require('../screens/EventHotelsScreen').EventHotelsScreen,
  EventTravel: () => require('../screens/EventTravelScreen').EventTravelScreen,
  EventVehicles: () => require('../screens/EventVehiclesScreen').EventVehiclesScreen,

  // Timetable tools
  PasteTimetable: () => require('../screens/PasteTimetableScreen').PasteTimetableScreen,

  // Teams
  Team: () => require('../screens/TeamScreen').TeamScreen,
  TeamSettings: () => require('../screens/TeamSettingsScreen').TeamSettingsScreen,

  // Settings
  Outbox: () => require('../screens/OutboxScreen').OutboxScreen,
  Privacy: () => require('../screens/PrivacyScreen').PrivacyScreen,
  DeleteAccount: () => require('../screens/DeleteAccountScreen').DeleteAccountScreen,
  ResetPassword: () => require('../screens/ResetPasswordScreen').ResetPasswordScreen,
};

/** Bottom sheets, whose root is a `Sheet` or an `EditorSheet`. */
export const SHEET_ROUTES = {
  // Race weekend
  ItemDetails: () => require('../screens/ItemDetailsScreen').ItemDetailsScreen,
  HotelDetails: () => require('../screens/HotelDetailsScreen').HotelDetailsScreen,
  TravelLegDetails: () => require('../screens/TravelLegDetailsScreen').TravelLegDetailsScreen,
  VenueDetails: () => require('../screens/VenueDetailsScreen').VenueDetailsScreen,

  // Personal planning
  BlockEditor: () => require('../screens/BlockEditorScreen').BlockEditorScreen,
  TravelLegEditor: () => require('../screens/TravelLegEditorScreen').TravelLegEditorScreen,

  // Event planning
  EventEditor: () => require('../screens/EventEditorScreen').EventEditorScreen,
  EventCrew: () => require('../screens/EventCrewScreen').EventCrewScreen,
  ItemEditor: () => require('../screens/ItemEditorScreen').ItemEditorScreen,
  HotelEditor: () => require('../screens/HotelEditorScreen').HotelEditorScreen,

  // Timetable tools
  DuplicateEvent: () => require('../screens/DuplicateEventScreen').DuplicateEventScreen,
  Share: () => require('../screens/ShareScreen').ShareScreen,
  ShiftItems: () => require('../screens/ShiftItemsScreen').ShiftItemsScreen,

  // Teams
  JoinTeam: () => require('../screens/JoinTeamScreen').JoinTeamScreen,
  TeamEditor: () => require('../screens/TeamEditorScreen').TeamEditorScreen,
  InviteEditor: () => require('../screens/InviteEditorScreen').InviteEditorScreen,
  MemberEditor: () => require('../screens/MemberEditorScreen').MemberEditorScreen,
  VehicleEditor: () => require('../screens/VehicleEditorScreen').VehicleEditorScreen,

  // Settings
  ProfileEditor: () => require('../screens/ProfileEditorScreen').ProfileEditorScreen,
  ChangePassword: () => require('../screens/ChangePasswordScreen').ChangePasswordScreen,
  Reauthenticate: () => require('../screens/ReauthenticateScreen').ReauthenticateScreen,
};
