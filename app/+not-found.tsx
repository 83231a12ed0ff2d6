export { UnknownLinkScreen as default } from '@bootstrap/UnknownLinkScreen';
