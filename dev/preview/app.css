@font-face {
  font-family: 'Metropolis-Bold';
  src: url('/Metropolis-Bold.otf');
}
@font-face {
  font-family: 'Metropolis-Regular';
  src: url('/Metropolis-Regular.otf');
}
@font-face {
  font-family: 'Metropolis-SemiBold';
  src: url('/Metropolis-SemiBold.otf');
}
@font-face {
  font-family: 'SourceSerif4-Italic';
  src: url('/SourceSerif4-Italic.ttf');
}
@font-face {
  font-family: 'SourceSerif4-Regular';
  src: url('/SourceSerif4-Regular.ttf');
}
@font-face {
  font-family: 'SourceSerif4-SemiBold';
  src: url('/SourceSerif4-SemiBold.ttf');
}
@font-face {
  font-family: 'SourceSerif4-SemiBoldItalic';
  src: url('/SourceSerif4-SemiBoldItalic.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone overlays its scroll bars, and the app draws its own focus border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.html-view {
  flex: 1;
  border: 0;
}

.date-picker {
  margin-bottom: 12px;
  padding: 12px;
  border: 1px solid #85859a;
  border-radius: 12px;
  background: none;
  font: 16px 'Metropolis-Regular';
}
