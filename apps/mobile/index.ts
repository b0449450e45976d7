// The system may start the app for this task alone, and then loads no screen.
import './lib/push/background';
import 'expo-router/entry';
