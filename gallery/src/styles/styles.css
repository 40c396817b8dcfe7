@import '@fontsource-variable/inter';
@import '@fontsource-variable/playfair-display';
@import 'photoswipe/style.css';
@import './base.css';
@import './cover.css';
@import './grid.css';
@import './overlays.css';
@import './download.css';
