// Every supported browser has all of Intl that the app uses.
export {};
