@import './base.css';
@import './buttons.css';
@import './fields.css';
@import './states.css';
@import './pages.css';
@import './workspace.css';
@import './words.css';
@import './timing.css';
