@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-ExtraBold';
  src: url('../assets/fonts/PlusJakartaSans-ExtraBold.ttf') format('truetype');
  font-display: swap;
}
