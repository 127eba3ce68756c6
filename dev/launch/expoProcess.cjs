// Runs Expo's command line for as long as start.ts lives. However that ends, a kill included, its
// channel closes, and Metro's workers follow this process.
process.on('disconnect', () => process.exit());
require('expo/bin/cli');
