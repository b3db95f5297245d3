@tailwind base;
@tailwind components;
@tailwind utilities;

@layer components {
  /* The width and gutters of every screen's content. */
  .column {
    @apply w-full max-w-content self-center px-4 roomy:px-6;
  }
}

/* Browsers only. The navigator hides a screen with `display: none`, which throws its layout away
   and has its list measure every row as empty. This hides it and keeps the layout, as phones do. */
@supports (content-visibility: hidden) {
  .screens > div > [aria-hidden='true'] {
    display: flex !important;
    content-visibility: hidden;
    z-index: -1 !important;
  }
}
