/* The part of Tailwind's reset that this page's elements need. */
*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
}
html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
h1,
h2,
a,
button,
input,
select {
  font: inherit;
  color: inherit;
  text-decoration: none;
  background: none;
}
b {
  font-weight: 600;
}
button {
  cursor: pointer;
}
ul {
  list-style: none;
}
