@font-face {
  font-family: 'BricolageGrotesque-Regular';
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-SemiBold';
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-SemiBold';
  src: url('../../assets/fonts/JetBrainsMono-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no focus ring; the app's fields draw their own. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

#root.desktop {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9e1dc;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #18211d;
  border-radius: 52px;
  box-shadow: 0 20px 60px #18211d40;
}

#panel {
  width: 270px;
  max-height: calc(100vh - 88px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 22px;
  background: #fff;
  color: #18211d;
  font: 14px 'BricolageGrotesque-Regular';
}

#panel h1 {
  margin: 0 0 8px;
  font: 20px 'BricolageGrotesque-Bold';
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 42px;
  border-top: 1px solid #e3e9e6;
}

#panel select,
#panel button {
  max-width: 150px;
  padding: 6px 8px;
  border: 1px solid #7a8680;
  border-radius: 10px;
  background: #fff;
  font: inherit;
}
