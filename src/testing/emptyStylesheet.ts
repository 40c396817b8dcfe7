// Stands for the Tailwind stylesheet, which only Metro compiles.
export {};
