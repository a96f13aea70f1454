import { registerRootComponent } from 'expo';
import { createApp } from '@/root/createApp';
import { createNativeServices } from '@/services/native/nativeServices';

registerRootComponent(createApp(createNativeServices()));
