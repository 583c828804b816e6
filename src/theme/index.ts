export { fontAssets } from './fontAssets';
export { navigationTheme, tabBarOptions } from './navigationTheme';
export { paperTheme } from './paperTheme';
export * from './tokens';
