import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';
import { z } from 'zod';

// On the web, the sign-in popup returns to this page and hands its result over.
maybeCompleteAuthSession();
// The page's content security policy forbids compiling code.
z.config({ jitless: true });
// Without this a browser leaves hidden tabs within the keyboard's reach.
enableScreens();
