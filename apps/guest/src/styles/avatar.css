/* The letters are a picture beside a name, so they keep their size when text grows. */
[data-initials]::before {
  @apply inline-block whitespace-nowrap rounded-full text-center font-semibold text-on-brand;
  content: attr(data-initials);
  width: var(--avatar-size, 20px);
  line-height: var(--avatar-size, 20px);
  font-size: calc(var(--avatar-size, 20px) * 0.27 + 4px);
  background: rgb(var(--avatar-fill));
}
[data-color='0'] {
  --avatar-fill: var(--avatar-0);
}
[data-color='1'] {
  --avatar-fill: var(--avatar-1);
}
[data-color='2'] {
  --avatar-fill: var(--avatar-2);
}
[data-color='3'] {
  --avatar-fill: var(--avatar-3);
}
[data-color='4'] {
  --avatar-fill: var(--avatar-4);
}
[data-color='5'] {
  --avatar-fill: var(--avatar-5);
}
[data-color='6'] {
  --avatar-fill: var(--avatar-6);
}
[data-color='7'] {
  --avatar-fill: var(--avatar-7);
}
