* {
  scrollbar-width: thin;
}

/* On a phone or tablet a scroll bar takes no width from the layout. */
.mobile-device * {
  scrollbar-width: none;
}
