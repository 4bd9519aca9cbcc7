import type { Schemas } from '../../services/api/types';

/** A side view facing right, on a 240 × 100 grid with the ground at y = 90. */
export interface CarShape {
  body: string;
  /** The side windows, the windscreen and the rear window. */
  glass: string;
  pillars: string;
  seams: string;
  handles: string;
  /** The highlight along the shoulder line. */
  shoulder: string;
  /** The shadow along the lower doors. */
  crease: string;
  /** Dark parts: sill, bumpers, roof rails. */
  trim: string;
  mirror: string;
  headlight: string;
  taillight: string;
  wheelXs: [number, number];
  wheelRadius: number;
  /** The y of the body's lower edge. */
  sillY: number;
}

export const CAR_SHAPES: Record<Schemas['BodyType'] | 'neutral', CarShape> = {
  sedan: {
    body: 'M22 79C13 77 8 74 8 66L10 49Q9 46 13 46L32 44C56 31 80 26 108 26C134 26 149 31 173 46C197 48 216 52 226 58C231 61 233 65 233 70L232 76Q231 80 226 80H40Z',
    glass:
      'M52 44C68 34 86 30 108 30C128 30 140 34 158 48L72 47Q58 46 52 44Z M143 32C153 35 162 39 173 46L165 47.5C158 41 151 36 143 32Z M33 44C44 38 54 34 65 31.5C55 36 47 40 41 44Z',
    pillars: 'M107 30L110 47.5M72 35L68 46',
    seams: 'M110 48C112 58 112 68 111 76M160 49C164 57 164 67 162 76M68 47C68 53 72 57 77 62',
    handles: 'M78 53h9M118 54h9',
    shoulder: 'M28 50C80 49 150 50 204 55C150 54 80 54 28 50Z',
    crease: 'M82 70L162 65L158 73H84Z',
    trim: 'M74 76H170V80H74Z M9 71L36 76V80L22 79C14 77 10 75 9 71Z M207 77L222 71H233L232 76Q231 80 226 80H207Z',
    mirror: 'M146 46q1-4 7-3q3 1 3 6h-7q-3 0-3-3Z',
    headlight: 'M208 56C216 57 224 59 229 63C220 63 213 61 208 56Z',
    taillight: 'M9.6 51L28 52Q22 56 9.2 55Z',
    wheelXs: [55, 188],
    wheelRadius: 17,
    sillY: 80,
  },
  suv: {
    body: 'M28 76C20 75 16 71 16 63L17 44Q17 39 21 36L36 20L31 17Q31 15 35 14.5C62 10.5 98 9.5 124 11.5C142 12.5 154 21 175 35C195 37 210 39 219 44C225 47 227 52 227 58V70Q227 76 220 76Z',
    glass:
      'M48 30L58 18.5C80 15.5 104 14.5 122 16C136 17 145 24 160 38L76 36Q57 35 48 30Z M142 15.8C152 20 163 27 175 35L167 37C159 29 150 21 142 15.8Z M36 20H43L29 35H22Z',
    pillars: 'M109 15.3L112 37M75 17L71 35.5',
    seams: 'M112 37C114 49 114 59 113 69M161 39C163 45 163 51 162 58M71 36C71 43 75 49 80 55',
    handles: 'M81 44h9M120 45h9',
    shoulder: 'M38 40.5C84 39.5 150 40.5 200 43C150 43.5 84 43.5 38 40.5Z',
    crease: 'M86 63L156 58L152 66H88Z',
    trim: 'M78 69H164V76H78Z M16 62L38 66V76H28C20 75 16 71 16 62Z M205 68L218 62H227V70Q227 76 220 76H205Z M56 12.3L59 9.6C78 7.8 100 7.4 116 8.4L122 11.6L114 10.4C98 9.5 78 9.8 61 11.5Z',
    mirror: 'M148 35q1-4 7-3q3 1 3 7h-7q-3 0-3-4Z',
    headlight: 'M202 43.5C211 43.5 220 45.5 224.5 49.5C216 50 208 48 202 43.5Z',
    taillight: 'M18 40L37 41Q32 45.5 17 45Z',
    wheelXs: [58, 184],
    wheelRadius: 20,
    sillY: 76,
  },
  hatchback: {
    body: 'M36 80C28 78 25 74 25 67L26 53Q26 48 30 45L43 31L38 28Q38 26 42 25.5C66 22 96 21 118 23C136 25 150 33 168 45C186 47 201 51 209 57C214 61 215 65 215 70L214 76Q213 80 208 80Z',
    glass:
      'M58 41L66 29C82 26.5 100 26 117 27.5C130 29 140 35 153 47.5L76 45Q64 44 58 41Z M136 27.5C146 31 156 37 168 45L160 47C152 39 144 32 136 27.5Z M43 31H50L38 44L31 44Z',
    pillars: 'M104 26.5L107 46',
    seams: 'M107 46C109 57 109 68 108 76M154 49C157 57 157 67 155 76M68 44C68 51 73 56 79 62',
    handles: 'M77 52h8M114 53h8',
    shoulder: 'M42 49C84 48 146 50 190 54C146 53 84 53 42 49Z',
    crease: 'M85 70L151 65L148 73H87Z',
    trim: 'M78 76H158V80H78Z M25 70L42 74V80H36C28 78 25 74 25 70Z M196 77L205 71H215L214 76Q213 80 208 80H196Z',
    mirror: 'M141 45q1-4 7-3q3 1 3 6h-7q-3 0-3-3Z',
    headlight: 'M192 54C200 55 208 58 212 63C203 62 196 60 192 54Z',
    taillight: 'M26.5 49L43 50Q38 55 26 55Z',
    wheelXs: [60, 177],
    wheelRadius: 16.5,
    sillY: 80,
  },
  van: {
    body: 'M22 80Q13 79 13 70L14 40L18 17Q19 10 28 9.5C70 8 120 8 152 10C166 11 176 20 198 40C210 43 220 47 224 53C227 57 228 63 228 69L227 76Q226 80 221 80Z',
    glass:
      'M26 37L28 20Q28.5 16 33 16C72 15 120 15 150 16C160 16.5 168 25 182 42L31 41Q26 41 26 37Z M170 16.5C178 22 186 29 198 40L190 42C183 33 177 24 170 16.5Z',
    pillars: 'M72 15.5V41M130 15.5L132 41.5',
    seams: 'M132 42V76M78 42V60M182 43Q183 49 181 54M30 46H78',
    handles: 'M117 49h9M138 49h9',
    shoulder: 'M24 51C80 51 150 51 204 53C150 55 80 55 24 51Z',
    crease: 'M82 68L160 64L157 72H84Z',
    trim: 'M74 75H168V80H74Z M13 70H36V80H22Q13 79 13 70Z M206 75L217 69H228L227 76Q226 80 221 80H206Z',
    mirror: 'M171 39q0-5 6-5q3 1 3 9h-6q-3 0-3-4Z',
    headlight: 'M204 48C212 48 221 52 225 57C215 57 208 54 204 48Z',
    taillight: 'M14.4 38H19Q21 46 19 55H13.6Z',
    wheelXs: [55, 187],
    wheelRadius: 17,
    sillY: 80,
  },
  neutral: {
    body: 'M28 79C20 77 17 73 17 65C17 54 19 47 28 42C48 27 76 21 108 21C134 21 150 28 172 42C194 44 210 48 218 54C223 58 224 63 224 69L223 75Q222 79 217 79Z',
    glass: 'M44 41C60 30 82 25.5 108 25.5C128 25.5 142 31 160 44.5L62 43.5Q50 43 44 41Z',
    pillars: 'M106 25.5L108 44',
    seams: 'M108 44C110 55 110 66 109 75',
    handles: 'M116 51h9',
    shoulder: 'M34 48C80 47 150 48 198 52C150 51 80 52 34 48Z',
    crease: 'M85 69L154 64L151 72H87Z',
    trim: 'M77 75H162V79H77Z',
    mirror: 'M146 42q1-4 7-3q3 1 3 6h-7q-3 0-3-3Z',
    headlight: 'M201 52C209 53 217 56 221 60C212 60 205 57 201 52Z',
    taillight: 'M20 50L35 51Q30 55 18 55Z',
    wheelXs: [58, 181],
    wheelRadius: 17.5,
    sillY: 79,
  },
};
