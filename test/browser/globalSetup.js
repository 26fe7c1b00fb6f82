export { buildPreview as default } from '../../dev/previewBuild.js';
