import './global.css';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';

// Modules run at their first use, and some make errors that they never show. With the script's top
// level on such an error's stack, Chromium may parse the whole script again to place it.
queueMicrotask(() => registerRootComponent(Root));
