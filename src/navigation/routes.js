// Each route maps to a function that loads its screen, so that starting the app evaluates only the
// first screen. A screen documents its own params.

/** Shown while nobody is signed in. */
export const SIGNED_OUT_ROUTES = {
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
};

/** Full screens, pushed over the tabs. */
export const SCREEN_ROUTES = {
  // Race weekend

  // Event planning

  // Timetable tools

  // Teams

  // Settings
};

/** Bottom sheets, whose root is a `Sheet` or an `EditorSheet`. */
export const SHEET_ROUTES = {
  // Race weekend

  // Personal planning

  // Event planning

  // Timetable tools

  // Teams

  // Settings
};
